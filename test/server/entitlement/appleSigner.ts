import { KeyObject, sign } from 'node:crypto';
import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const AUTHORITY = new BasicConstraintsExtension(true);
const marker = (oid) => new Extension(oid, false, new Uint8Array([5, 0]));

async function issue(name, extensions, issuer) {
  const keys = await crypto.subtle.generateKey(ALGORITHM, true, ['sign', 'verify']);
  const certificate = await X509CertificateGenerator.create(
    {
      subject: `CN=${name}`,
      issuer: issuer?.certificate.subject ?? `CN=${name}`,
      notBefore: new Date('2020-01-01'),
      notAfter: new Date('2045-01-01'),
      signingAlgorithm: ALGORITHM,
      publicKey: keys.publicKey,
      signingKey: (issuer?.keys ?? keys).privateKey,
      extensions,
    },
    crypto,
  );
  return { keys, certificate };
}

/** A certificate chain of our own, shaped like the App Store's, that signs as it does. */
export async function createAppleSigner() {
  const root = await issue('Test root', [AUTHORITY]);
  const intermediate = await issue(
    'Test intermediate',
    [AUTHORITY, marker('1.2.840.113635.100.6.2.1')],
    root,
  );
  const leaf = await issue('Test leaf', [marker('1.2.840.113635.100.6.11.1')], intermediate);
  const key = KeyObject.from(leaf.keys.privateKey);
  const x5c = [leaf, intermediate, root].map(({ certificate }) => certificate.toString('base64'));
  const encode = (json) => Buffer.from(JSON.stringify(json)).toString('base64url');

  return {
    rootCertificate: Buffer.from(root.certificate.rawData),
    privateKey: key.export({ type: 'pkcs8', format: 'pem' }),
    sign(payload) {
      const content = `${encode({ alg: 'ES256', x5c })}.${encode(payload)}`;
      const signature = sign('sha256', Buffer.from(content), { key, dsaEncoding: 'ieee-p1363' });
      return `${content}.${signature.toString('base64url')}`;
    },
  };
}
