import asyncio
import io
import os
from contextlib import suppress
from pathlib import Path
from typing import IO

import aiofiles
import aiofiles.os

CHUNK_BYTES = 1024 * 1024


class DiskMediaStorage:
    def __init__(self, directory: Path) -> None:
        self.directory = directory

    def get_path(self, name: str) -> Path:
        # Names start with a random id, so its first two digits spread files over 256 directories.
        return self.directory / name[:2] / name

    async def write(self, name: str, content: bytes) -> None:
        await self.copy_file(name, io.BytesIO(content))

    async def copy_file(self, name: str, source: IO[bytes]) -> None:
        """Return once the whole file is on the disk. A failed write leaves no file."""
        path = self.get_path(name)
        await aiofiles.os.makedirs(path.parent, exist_ok=True)
        try:
            async with aiofiles.open(path, "wb") as file:
                while chunk := source.read(CHUNK_BYTES):
                    await file.write(chunk)
                await file.flush()
                await asyncio.to_thread(os.fsync, file.fileno())
        except OSError:
            await self.delete(name)
            raise

    async def read(self, name: str) -> bytes:
        async with aiofiles.open(self.get_path(name), "rb") as file:
            return await file.read()

    async def delete(self, name: str) -> None:
        with suppress(FileNotFoundError):
            await aiofiles.os.remove(self.get_path(name))
