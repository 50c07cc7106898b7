module.exports = require('./temporaryResources').removeTemporaryResources;
