from base64 import b64encode
from datetime import UTC, datetime, timedelta

import jwt
from cryptography import x509
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.serialization import Encoding

APPLE_INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1"
APPLE_LEAF_OID = "1.2.840.113635.100.6.11.1"


class CertificateChain:
    """A generated root, intermediate and leaf with the extensions of Apple's signing chain."""

    def __init__(self):
        self.keys = {
            name: ec.generate_private_key(ec.SECP256R1())
            for name in ("root", "intermediate", "leaf")
        }
        self.root_certificate = self.issue_certificate("root", "root")
        self.certificates = [
            self.issue_certificate("leaf", "intermediate", APPLE_LEAF_OID),
            self.issue_certificate("intermediate", "root", APPLE_INTERMEDIATE_OID),
            self.root_certificate,
        ]

    def sign_payload(self, payload):
        x5c = [b64encode(certificate).decode() for certificate in self.certificates]
        signing_key = jwt.Key.load(self.keys["leaf"], "ES256")
        return jwt.encode(payload, signing_key, "ES256", headers={"x5c": x5c})

    def issue_certificate(self, subject, issuer, marker_oid=None):
        is_authority = subject != "leaf"
        public_key = self.keys[subject].public_key()
        issuer_key = self.keys[issuer]
        key_usage = x509.KeyUsage(
            digital_signature=not is_authority,
            content_commitment=False,
            key_encipherment=False,
            data_encipherment=False,
            key_agreement=False,
            key_cert_sign=is_authority,
            crl_sign=is_authority,
            encipher_only=False,
            decipher_only=False,
        )
        issuer_key_id = x509.AuthorityKeyIdentifier.from_issuer_public_key(issuer_key.public_key())
        builder = (
            x509.CertificateBuilder()
            .subject_name(x509.Name.from_rfc4514_string(f"CN={subject}"))
            .issuer_name(x509.Name.from_rfc4514_string(f"CN={issuer}"))
            .public_key(public_key)
            .serial_number(x509.random_serial_number())
            .not_valid_before(datetime.now(UTC) - timedelta(days=1))
            .not_valid_after(datetime.now(UTC) + timedelta(days=1))
            .add_extension(x509.BasicConstraints(is_authority, None), critical=True)
            .add_extension(key_usage, critical=True)
            .add_extension(x509.SubjectKeyIdentifier.from_public_key(public_key), critical=False)
            .add_extension(issuer_key_id, critical=False)
        )
        if marker_oid:
            marker = x509.UnrecognizedExtension(x509.ObjectIdentifier(marker_oid), b"\x05\x00")
            builder = builder.add_extension(marker, critical=False)
        return builder.sign(issuer_key, SHA256()).public_bytes(Encoding.DER)
