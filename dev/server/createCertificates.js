const { createCA, createCert } = require('mkcert');

/** Creates a CA and a certificate that it signed for 127.0.0.1, all in PEM. */
async function createCertificates() {
  const ca = await createCA({
    organization: 'Slotline test CA',
    countryCode: 'RO',
    state: 'Cluj',
    locality: 'Cluj-Napoca',
    validity: 2,
  });
  const { cert, key } = await createCert({ ca, domains: ['127.0.0.1'], validity: 2 });
  return { ca: ca.cert, cert, key };
}

module.exports = { createCertificates };
