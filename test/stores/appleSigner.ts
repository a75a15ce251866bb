import { generateKeyPairSync, sign } from 'node:crypto';

/** One DER value: its tag, its length and its parts. */
function der(tag, ...parts) {
  const body = Buffer.concat(parts.map((part) => Buffer.from(part)));
  const { length } = body;
  const size =
    length < 128 ? [length] : length < 256 ? [0x81, length] : [0x82, length >> 8, length & 255];
  return Buffer.concat([Buffer.from([tag, ...size]), body]);
}
const sequence = (...parts) => der(0x30, ...parts);
const oid = (hex) => der(0x06, Buffer.from(hex, 'hex'));
const extension = (id, value) => sequence(oid(id), der(0x04, value));
const commonName = (name) => sequence(der(0x31, sequence(oid('550403'), der(0x0c, name))));

const ECDSA_SHA256 = sequence(oid('2a8648ce3d040302'));
const IS_AUTHORITY = extension('551d13', sequence(der(0x01, [0xff])));
const APPLE_INTERMEDIATE = extension('2a864886f76364060201', der(0x05));
const APPLE_RECEIPT_SIGNER = extension('2a864886f76364060b01', der(0x05));

function certify(name, extensions, issuer?) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const body = sequence(
    der(0xa0, der(0x02, [2])),
    der(0x02, [1]),
    ECDSA_SHA256,
    commonName(issuer?.name ?? name),
    sequence(der(0x17, '000101000000Z'), der(0x18, '29990101000000Z')),
    commonName(name),
    publicKey.export({ type: 'spki', format: 'der' }),
    der(0xa3, sequence(...extensions)),
  );
  const signature = der(0x03, [0], sign('sha256', body, issuer?.privateKey ?? privateKey));
  return {
    name,
    privateKey,
    certificate: sequence(body, ECDSA_SHA256, signature).toString('base64'),
  };
}

/** Signs as the App Store does, under a root of its own making. */
export function appleSigner() {
  const root = certify('Root', [IS_AUTHORITY]);
  const intermediate = certify('Intermediate', [IS_AUTHORITY, APPLE_INTERMEDIATE], root);
  const leaf = certify('Leaf', [APPLE_RECEIPT_SIGNER], intermediate);
  const header = { alg: 'ES256', x5c: [leaf, intermediate, root].map((each) => each.certificate) };

  return {
    rootCertificate: root.certificate,
    sign(payload) {
      const text = [header, payload]
        .map((part) => Buffer.from(JSON.stringify(part)).toString('base64url'))
        .join('.');
      const key = { key: leaf.privateKey, dsaEncoding: 'ieee-p1363' };
      return `${text}.${sign('sha256', Buffer.from(text), key).toString('base64url')}`;
    },
  };
}
