import pytest
from cryptography.hazmat.primitives.asymmetric import ec

from subscriptions.app_store import verify_transaction
from subscriptions.transactions import InvalidTransactionError
from testing.app_store import SigningChain, get_timestamp_ms


@pytest.mark.parametrize("environment", ["Production", "Sandbox"])
def test_a_valid_transaction_is_read(signing_chain, environment):
    signed = signing_chain.sign_transaction(
        environment=environment, productId="app.crosslet.premium.yearly"
    )

    verified = verify_transaction(signed)

    assert (verified.plan, verified.environment) == ("yearly", environment)


def test_the_chain_is_checked_at_the_signing_date(settings):
    chain = SigningChain(leaf_validity_days=-5)
    settings.APP_STORE_ROOT_CERTIFICATE = chain.root

    verified = verify_transaction(chain.sign_transaction(signedDate=get_timestamp_ms(-10)))

    assert verified.original_transaction_id == "2000000001"


def test_the_root_in_the_token_is_not_trusted(signing_chain):
    with pytest.raises(InvalidTransactionError, match="trusted root"):
        verify_transaction(SigningChain().sign_transaction())


@pytest.mark.parametrize(
    ("chain_options", "expected_message"),
    [
        ({"leaf_oid": None}, "signing chain"),
        ({"intermediate_oid": None}, "signing chain"),
        ({"intermediate_is_ca": False}, "trusted root"),
        ({"leaf_validity_days": -5}, "trusted root"),
    ],
)
def test_a_faulty_chain_is_refused(settings, chain_options, expected_message):
    chain = SigningChain(**chain_options)
    settings.APP_STORE_ROOT_CERTIFICATE = chain.root

    with pytest.raises(InvalidTransactionError, match=expected_message):
        verify_transaction(chain.sign_transaction())


@pytest.mark.parametrize(
    ("overrides", "expected_message"),
    [
        ({"key": ec.generate_private_key(ec.SECP256R1())}, "Signature verification failed"),
        ({"key": "a-shared-secret-of-at-least-32-bytes", "algorithm": "HS256"}, "alg value"),
        ({"certificates": [b"not", b"der", b"data"]}, "three DER certificates"),
        ({"bundleId": "app.other"}, "bundleId"),
        ({"productId": "app.crosslet.other"}, "productId"),
        ({"environment": "Xcode"}, "environment"),
        ({"originalTransactionId": None}, "originalTransactionId"),
        ({"expiresDate": None}, "expiresDate"),
        ({"signedDate": 1e30}, "signedDate"),
    ],
)
def test_a_faulty_transaction_is_refused(signing_chain, overrides, expected_message):
    with pytest.raises(InvalidTransactionError, match=expected_message):
        verify_transaction(signing_chain.sign_transaction(**overrides))


def test_a_chain_of_two_certificates_is_refused(signing_chain):
    certificates = [signing_chain.leaf, signing_chain.intermediate]

    with pytest.raises(InvalidTransactionError, match="three DER certificates"):
        verify_transaction(signing_chain.sign_transaction(certificates=certificates))
