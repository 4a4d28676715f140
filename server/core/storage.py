from collections.abc import AsyncIterator, Iterable
from typing import IO

from asgiref.sync import sync_to_async
from django.core.files.storage import default_storage
from django.db import transaction
from django.http import StreamingHttpResponse

from core.models import PendingFileDeletion
from core.tasks import delete_pending_files

BINARY_MEDIA_TYPE = "application/octet-stream"
CHUNK_BYTES = 256 * 1024


def schedule_file_deletion(storage_names: Iterable[str]) -> None:
    """Delete the files if the current transaction commits, even if Redis or storage is down."""
    deletions = [PendingFileDeletion(storage_name=name) for name in storage_names]
    if deletions:
        PendingFileDeletion.objects.bulk_create(deletions)
        transaction.on_commit(lambda: delete_pending_files.delay(), robust=True)


def stream_stored_file(storage_name: str, content_type: str) -> StreamingHttpResponse:
    """Stream a file in chunks. Under ASGI, FileResponse would load it into memory whole."""
    file = default_storage.open(storage_name)
    return StreamingHttpResponse(
        _read_chunks(file), content_type=content_type, headers={"Content-Length": file.size}
    )


async def _read_chunks(file: IO[bytes]) -> AsyncIterator[bytes]:
    with file:
        while chunk := await sync_to_async(file.read)(CHUNK_BYTES):
            yield chunk
