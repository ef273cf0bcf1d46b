/** What an adapter's getPermission and requestPermission resolve to. After DENIED only the system settings help. */
export const PermissionStatus = Object.freeze({ GRANTED: 'granted', DENIED: 'denied', UNDETERMINED: 'undetermined' });
