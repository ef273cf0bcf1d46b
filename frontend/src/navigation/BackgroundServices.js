/** Runs the services that outlive a screen, for as long as a user is signed in. */
export function BackgroundServices({ children }) {
  return children;
}
