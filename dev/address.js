/** The address to sign in to. It resolves nowhere: the dev transport maps it to the dev proxy. */
const DEV_SERVER_URL = 'https://slotline.test';

module.exports = { DEV_SERVER_URL };
