module.exports = require('@kerbline/frontend/app.config');
