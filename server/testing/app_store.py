"""A certificate chain shaped like the App Store's, and transactions signed with it."""

import base64
from datetime import UTC, datetime, timedelta

import jwt
from cryptography import x509
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding

LEAF_OID = "1.2.840.113635.100.6.11.1"
INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1"


def get_timestamp_ms(days_from_now):
    return int((datetime.now(UTC) + timedelta(days=days_from_now)).timestamp() * 1000)


class SigningChain:
    def __init__(
        self,
        leaf_oid=LEAF_OID,
        intermediate_oid=INTERMEDIATE_OID,
        intermediate_is_ca=True,
        leaf_validity_days=100,
    ):
        self.keys = {
            "root": ec.generate_private_key(ec.SECP384R1()),
            "intermediate": ec.generate_private_key(ec.SECP384R1()),
            "leaf": ec.generate_private_key(ec.SECP256R1()),
        }
        self.root = self.issue_certificate("root", "root", is_ca=True)
        self.intermediate = self.issue_certificate(
            "intermediate", "root", is_ca=intermediate_is_ca, oid=intermediate_oid
        )
        self.leaf = self.issue_certificate(
            "leaf", "intermediate", is_ca=False, oid=leaf_oid, validity_days=leaf_validity_days
        )

    def issue_certificate(self, subject, issuer, is_ca, oid=None, validity_days=100):
        now = datetime.now(UTC)
        builder = (
            x509.CertificateBuilder()
            .subject_name(x509.Name.from_rfc4514_string(f"CN={subject}"))
            .issuer_name(x509.Name.from_rfc4514_string(f"CN={issuer}"))
            .public_key(self.keys[subject].public_key())
            .serial_number(x509.random_serial_number())
            .not_valid_before(now - timedelta(days=100))
            .not_valid_after(now + timedelta(days=validity_days))
            .add_extension(x509.BasicConstraints(ca=is_ca, path_length=None), critical=True)
        )
        if oid:
            marker = x509.UnrecognizedExtension(x509.ObjectIdentifier(oid), b"\x05\x00")
            builder = builder.add_extension(marker, critical=False)
        return builder.sign(self.keys[issuer], hashes.SHA384()).public_bytes(Encoding.DER)

    def sign_transaction(self, key=None, algorithm="ES256", certificates=None, **overrides):
        payload = {
            "originalTransactionId": "2000000001",
            "bundleId": "app.crosslet",
            "productId": "app.crosslet.premium.monthly",
            "environment": "Production",
            "purchaseDate": get_timestamp_ms(-1),
            "signedDate": get_timestamp_ms(0),
            "expiresDate": get_timestamp_ms(30),
            **overrides,
        }
        certificates = certificates or [self.leaf, self.intermediate, self.root]
        x5c = [base64.b64encode(certificate).decode() for certificate in certificates]
        signing_key = jwt.Key.load(key or self.keys["leaf"], algorithm)
        return jwt.encode(payload, signing_key, algorithm, headers={"x5c": x5c})
