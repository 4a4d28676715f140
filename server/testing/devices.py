import hashlib
import uuid
from datetime import timedelta

from django.utils import timezone
from rest_framework.test import APIClient

from accounts.models import Account
from accounts.tokens import issue_token

PATTERN_ID = "3f0c2a52-6f0e-4a0b-9a55-0d3f6f1f7c11"
OTHER_PATTERN_ID = "9b1d7e04-2c43-4f8e-8d0a-5a7c1e2b3d44"


class Device(APIClient):
    """An API client with its own token."""

    def __init__(self, account):
        super().__init__()
        self.account = account
        self.token = issue_token(account)
        self.credentials(HTTP_AUTHORIZATION=f"Bearer {self.token}")

    def put_file(self, content=b"pattern", pattern_id=PATTERN_ID, sha256=None):
        return self.put(
            f"/backup/files/{pattern_id}",
            content,
            content_type="application/octet-stream",
            headers={"X-Checksum-SHA256": sha256 or hashlib.sha256(content).hexdigest()},
        )

    def get_file(self, pattern_id=PATTERN_ID):
        return self.get(f"/backup/files/{pattern_id}")

    def put_records(self, base_revision=0, snapshot=None, file_ids=(), project_count=1):
        body = {
            "baseRevision": base_revision,
            "fileIds": list(file_ids),
            "projectCount": project_count,
            "snapshot": {} if snapshot is None else snapshot,
        }
        return self.put("/backup/records", body)

    def get_records(self, **query):
        return self.get("/backup/records", query)


def create_subscriber(email):
    account = Account.objects.create(email=email)
    now = timezone.now()
    account.subscriptions.create(
        original_transaction_id=uuid.uuid4().hex,
        plan="monthly",
        environment="Production",
        purchased_at=now,
        signed_at=now,
        expires_at=now + timedelta(days=30),
    )
    return account
