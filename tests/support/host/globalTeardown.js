module.exports = require('../../../dev/server/temporaryResources').removeTemporaryResources;
