"""Renders each tile once and stores it on disk."""

import hashlib
from functools import cache
from pathlib import Path
from typing import Literal
from uuid import uuid4

from dev.server.tiles.relief import render_relief
from dev.server.tiles.satellite import render_satellite
from dev.server.tiles.surface import sample_surface

Layer = Literal["standard", "satellite"]

REPOSITORY_DIRECTORY = Path(__file__).parents[3]
SOURCE_PATTERNS = ("dev/server/resort/*.toml", "dev/server/resort/*.py", "dev/server/tiles/*.py")
RENDERERS = {"standard": render_relief, "satellite": render_satellite}
IMAGE_FORMATS = {"standard": "png", "satellite": "jpeg"}


@cache
def get_cache_directory() -> Path:
    """Named after a hash of the sources, so that an edit invalidates the cached tiles."""
    digest = hashlib.sha256()
    for pattern in SOURCE_PATTERNS:
        for path in sorted(REPOSITORY_DIRECTORY.glob(pattern)):
            digest.update(path.read_bytes())
    return REPOSITORY_DIRECTORY / ".cache" / "tiles" / digest.hexdigest()[:12]


def get_or_render_tile(cache_directory: Path, layer: Layer, zoom: int, x: int, y: int) -> Path:
    path = cache_directory / layer / f"{zoom}-{x}-{y}.{IMAGE_FORMATS[layer]}"
    if not path.exists():
        path.parent.mkdir(parents=True, exist_ok=True)
        # The rename is atomic, so a concurrent request never reads a partial file.
        temporary_path = path.with_stem(uuid4().hex)
        image = RENDERERS[layer](sample_surface(zoom, x, y))
        image.save(temporary_path, compress_level=1, quality=85)
        temporary_path.replace(path)
    return path
