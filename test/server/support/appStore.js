// A stand-in for Apple's signing: a certificate chain with Apple's marker extensions, and its OCSP responder.
import { generateKeyPairSync, sign, X509Certificate } from 'node:crypto';
import jsrsasign from 'jsrsasign';
import { APP_ID, PREMIUM_PRODUCT_ID } from '../../../src/constants/product.js';
import { serveOnLoopback } from './loopback.js';

const { x509, ocsp } = jsrsasign.KJUR.asn1;

const DAY_MS = 86_400_000;
const SIGNATURE = 'SHA256withECDSA';
const AUTHORITY = { extname: 'basicConstraints', cA: true };
const INTERMEDIATE_MARK = { extname: '1.2.840.113635.100.6.2.1', extn: '0500' };
const LEAF_MARK = { extname: '1.2.840.113635.100.6.11.1', extn: '0500' };
const OCSP_SIGNING = { extname: 'extKeyUsage', array: ['ocspSigning'] };

export const PURCHASED_AT = new Date('2026-03-01T12:00:00.123Z');

const daysFromNow = (days) => new Date(Date.now() + days * DAY_MS).toISOString().replace(/[-:T]|\.\d+/g, '');
const base64url = (value) => Buffer.from(JSON.stringify(value)).toString('base64url');

let lastSerial = 0;

function issue(name, issuer, ext) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', {
    namedCurve: 'P-256',
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
  const subject = { str: `/CN=${name}` };
  const pem = new x509.Certificate({
    serial: { int: ++lastSerial },
    issuer: issuer?.subject ?? subject,
    subject,
    notbefore: daysFromNow(-1),
    notafter: daysFromNow(1),
    sbjpubkey: publicKey,
    ext,
    sigalg: SIGNATURE,
    cakey: issuer?.privateKey ?? privateKey,
  }).getPEM();
  return { subject, issuer, privateKey, pem, der: new X509Certificate(pem).raw };
}

function ocspReply({ pem, issuer }, status) {
  const responder = issue('Test responder', issuer, [OCSP_SIGNING]);
  const reply = new ocsp.OCSPResponse({
    resstatus: 0,
    restype: 'ocspBasic',
    respid: { name: responder.subject },
    prodat: daysFromNow(0),
    array: [
      {
        certid: { issuerCert: issuer.pem, subjectCert: pem, alg: 'sha256' },
        status: { status, time: daysFromNow(0) },
        thisupdate: daysFromNow(0),
        nextupdate: daysFromNow(1),
      },
    ],
    sigalg: SIGNATURE,
    reskey: responder.privateKey,
    certs: [responder.pem],
  });
  return Buffer.from(reply.tohex(), 'hex');
}

/** Set `ocsp` on the result to 'good', 'revoked', 'down' or 'garbled'. */
export async function startAppStore(t) {
  const ocspUrl = await serveOnLoopback(t, (request, response) => {
    if (appStore.ocsp === 'down') response.writeHead(500).end();
    else if (appStore.ocsp === 'garbled') response.end('<html></html>');
    else response.end(ocspReply(request.url === '/leaf' ? leaf : intermediate, appStore.ocsp));
  });
  const checkedAt = (path) => ({ extname: 'authorityInfoAccess', array: [{ ocsp: ocspUrl + path }] });
  const root = issue('Test root', null, [AUTHORITY]);
  const intermediate = issue('Test intermediate', root, [AUTHORITY, INTERMEDIATE_MARK, checkedAt('/ca')]);
  const leaf = issue('Test leaf', intermediate, [LEAF_MARK, checkedAt('/leaf')]);
  const header = { alg: 'ES256', x5c: [leaf, intermediate, root].map(({ der }) => der.toString('base64')) };

  const appStore = {
    ocsp: 'good',
    rootCertificate: root.der,
    signTransaction(changes) {
      const content = `${base64url(header)}.${base64url({
        transactionId: '1001',
        originalTransactionId: '1000',
        bundleId: APP_ID,
        productId: PREMIUM_PRODUCT_ID,
        type: 'Non-Consumable',
        environment: 'Production',
        purchaseDate: PURCHASED_AT.getTime(),
        signedDate: Date.now(),
        ...changes,
      })}`;
      const signature = sign('sha256', Buffer.from(content), {
        key: leaf.privateKey,
        dsaEncoding: 'ieee-p1363',
      });
      return `${content}.${signature.toString('base64url')}`;
    },
  };
  return appStore;
}
