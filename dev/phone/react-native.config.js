module.exports = require('@kerbline/frontend/react-native.config');
