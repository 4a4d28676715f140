"""Offline verification of a StoreKit 2 signed transaction (JWS)."""

import base64
from datetime import datetime
from typing import Any

import jwt
from cryptography import x509
from cryptography.hazmat.primitives.asymmetric.ec import EllipticCurvePublicKey
from cryptography.x509.verification import (
    Criticality,
    ExtensionPolicy,
    PolicyBuilder,
    Store,
    VerificationError,
)
from django.conf import settings

from subscriptions.transactions import (
    InvalidTransactionError,
    StoreTransaction,
    parse_timestamp,
    parse_transaction,
)

LEAF_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.11.1")
INTERMEDIATE_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.2.1")
# App Review buys in the Sandbox environment against the production server.
ENVIRONMENTS = ("Production", "Sandbox")


def verify_transaction(signed_transaction: str) -> StoreTransaction:
    try:
        unverified = jwt.decode_complete(signed_transaction, options={"verify_signature": False})
        leaf, intermediate = _load_certificates(unverified["header"])
        signed_at = parse_timestamp(unverified["payload"], "signedDate")
        public_key = _verify_chain(leaf, intermediate, signed_at)
        payload = jwt.decode(
            signed_transaction, jwt.Key.load(public_key, "ES256"), algorithms=["ES256"]
        )
    except jwt.PyJWTError as error:
        raise InvalidTransactionError(f"The JWS is invalid: {error}") from error

    if payload.get("bundleId") != settings.APP_STORE_BUNDLE_ID:
        raise InvalidTransactionError(f"bundleId is not {settings.APP_STORE_BUNDLE_ID}.")
    if payload.get("environment") not in ENVIRONMENTS:
        raise InvalidTransactionError("environment is neither Production nor Sandbox.")
    return parse_transaction(payload)


def _load_certificates(header: dict[str, Any]) -> tuple[x509.Certificate, x509.Certificate]:
    """Return the leaf and the intermediate. The root in the header is never trusted."""
    try:
        leaf, intermediate, _root = (
            x509.load_der_x509_certificate(base64.b64decode(encoded)) for encoded in header["x5c"]
        )
    except (KeyError, TypeError, ValueError, x509.InvalidVersion) as error:
        raise InvalidTransactionError("x5c must hold three DER certificates.") from error
    return leaf, intermediate


def _verify_chain(
    leaf: x509.Certificate, intermediate: x509.Certificate, signed_at: datetime
) -> EllipticCurvePublicKey:
    """Return the leaf's key if the chain to the configured root was valid at signed_at."""
    root = x509.load_der_x509_certificate(settings.APP_STORE_ROOT_CERTIFICATE)
    # The default extension policies are those of TLS certificates, which these are not.
    ca_policy = ExtensionPolicy.permit_all().require_present(
        x509.BasicConstraints, Criticality.AGNOSTIC, None
    )
    verifier = (
        PolicyBuilder()
        .store(Store([root]))
        .time(signed_at)
        .extension_policies(ca_policy=ca_policy, ee_policy=ExtensionPolicy.permit_all())
        .build_client_verifier()
    )
    try:
        chain = verifier.verify(leaf, [intermediate]).chain
    except VerificationError as error:
        raise InvalidTransactionError("x5c does not chain to the trusted root.") from error

    public_key = leaf.public_key()
    if not (
        chain == [leaf, intermediate, root]
        and _has_extension(leaf, LEAF_OID)
        and _has_extension(intermediate, INTERMEDIATE_OID)
        and isinstance(public_key, EllipticCurvePublicKey)
    ):
        raise InvalidTransactionError("x5c is not an App Store signing chain.")
    return public_key


def _has_extension(certificate: x509.Certificate, oid: x509.ObjectIdentifier) -> bool:
    return any(extension.oid == oid for extension in certificate.extensions)
