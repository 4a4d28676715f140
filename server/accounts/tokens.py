import hashlib
import secrets

from accounts.models import Account, DeviceToken


def issue_token(account: Account) -> str:
    """Create a session for one device and return its bearer token, which is not stored."""
    key = secrets.token_urlsafe(32)
    DeviceToken.objects.create(account=account, key_hash=_hash_key(key))
    return key


def find_token(key: str) -> DeviceToken | None:
    return DeviceToken.objects.select_related("account").filter(key_hash=_hash_key(key)).first()


def _hash_key(key: str) -> str:
    return hashlib.sha256(key.encode()).hexdigest()
