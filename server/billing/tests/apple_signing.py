"""A certificate chain with the shape of the App Store's, under a root of our own."""

import base64
from datetime import timedelta

import jwt
from cryptography import x509
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding
from django.utils import timezone

INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1"
LEAF_OID = "1.2.840.113635.100.6.11.1"


def generate_key():
    return ec.generate_private_key(ec.SECP256R1())


class SigningChain:
    def __init__(self):
        self.keys = {name: generate_key() for name in ["leaf", "intermediate", "root"]}
        self.root_certificate = self.issue_certificate("root", "root")
        self.certificates = [
            self.issue_certificate("leaf", "intermediate", LEAF_OID),
            self.issue_certificate("intermediate", "root", INTERMEDIATE_OID),
            self.root_certificate,
        ]

    def issue_certificate(self, subject, issuer, marker_oid=None):
        public_key = self.keys[subject].public_key()
        issuer_key = self.keys[issuer]
        is_authority = subject != "leaf"
        key_usage = x509.KeyUsage(
            digital_signature=not is_authority,
            key_cert_sign=is_authority,
            crl_sign=is_authority,
            content_commitment=False,
            key_encipherment=False,
            data_encipherment=False,
            key_agreement=False,
            encipher_only=False,
            decipher_only=False,
        )
        issuer_id = x509.AuthorityKeyIdentifier.from_issuer_public_key(issuer_key.public_key())
        builder = (
            x509.CertificateBuilder()
            .subject_name(x509.Name.from_rfc4514_string(f"CN={subject}"))
            .issuer_name(x509.Name.from_rfc4514_string(f"CN={issuer}"))
            .public_key(public_key)
            .serial_number(x509.random_serial_number())
            .not_valid_before(timezone.now() - timedelta(days=730))
            .not_valid_after(timezone.now() + timedelta(days=730))
            .add_extension(x509.BasicConstraints(is_authority, None), critical=True)
            .add_extension(key_usage, critical=True)
            .add_extension(x509.SubjectKeyIdentifier.from_public_key(public_key), critical=False)
            .add_extension(issuer_id, critical=False)
        )
        if marker_oid:
            marker = x509.UnrecognizedExtension(x509.ObjectIdentifier(marker_oid), b"\x05\x00")
            builder = builder.add_extension(marker, critical=False)
        return builder.sign(issuer_key, hashes.SHA256()).public_bytes(Encoding.DER)

    def sign_payload(self, payload):
        chain = [base64.b64encode(certificate).decode() for certificate in self.certificates]
        key = jwt.Key.load(self.keys["leaf"], "ES256")
        return jwt.encode(payload, key, algorithm="ES256", headers={"x5c": chain})
