"""Renders the map's label font into MapLibre glyph ranges (signed distance fields in protobuf).

Run: npx tsx scripts/python.ts scripts/generate_glyphs.py
"""

import math
import shutil
from pathlib import Path

import numpy as np
from numpy.typing import NDArray
from PIL import Image, ImageDraw, ImageFont

from firnline.areas.map_router import FONT_STACK, GLYPH_DIRECTORY

FONT_DIRECTORY = Path("node_modules/@expo-google-fonts/atkinson-hyperlegible-next")
FONT_PATH = FONT_DIRECTORY / "700Bold/AtkinsonHyperlegibleNext_700Bold.ttf"
# Latin with its extensions, and punctuation.
RANGE_STARTS = (0x0000, 0x0100, 0x0200, 0x1E00, 0x2000)
RANGE_SIZE = 256
UNMAPPED_CHARACTER = "\uffff"
SUPERSAMPLING_FACTOR = 9
# From the top of the line. It centers capitals on the label's anchor.
BASELINE_PX = 25

# MapLibre's shaders assume these four values.
FONT_SIZE_PX = 24
BORDER_PX = 3
SDF_RADIUS_PX = 8
SDF_CUTOFF = 0.25


def encode_varint(value: int) -> bytes:
    if value < 0x80:
        return bytes([value])
    return bytes([value & 0x7F | 0x80]) + encode_varint(value >> 7)


def encode_zigzag(value: int) -> int:
    return 2 * value if value >= 0 else -2 * value - 1


def encode_field(field_number: int, value: int | bytes) -> bytes:
    if isinstance(value, int):
        return encode_varint(field_number << 3) + encode_varint(value)
    return encode_varint(field_number << 3 | 2) + encode_varint(len(value)) + value


def compute_distance_field(is_inside: NDArray[np.bool_]) -> bytes:
    """Returns one byte per pixel, given the supersampled mask."""
    row_edges = np.argwhere(np.diff(is_inside, axis=0)) + np.array([0.5, 0])
    column_edges = np.argwhere(np.diff(is_inside, axis=1)) + np.array([0, 0.5])
    edges = np.concatenate([row_edges, column_edges])

    centers = slice(SUPERSAMPLING_FACTOR // 2, None, SUPERSAMPLING_FACTOR)
    rows, columns = np.indices(is_inside.shape)[:, centers, centers, np.newaxis]
    distances = np.hypot(rows - edges[:, 0], columns - edges[:, 1]).min(axis=-1)
    signed_px = np.where(is_inside[centers, centers], -distances, distances) / SUPERSAMPLING_FACTOR
    values = 255 * (1 - SDF_CUTOFF - signed_px / SDF_RADIUS_PX)
    return values.round().clip(0, 255).astype(np.uint8).tobytes()


def encode_glyph(font: ImageFont.FreeTypeFont, character: str) -> bytes:
    bbox = [value / SUPERSAMPLING_FACTOR for value in font.getbbox(character, anchor="ls")]
    left, top = math.floor(bbox[0]), math.floor(bbox[1])
    width, height = math.ceil(bbox[2]) - left, math.ceil(bbox[3]) - top

    image_size = [(length + 2 * BORDER_PX) * SUPERSAMPLING_FACTOR for length in (width, height)]
    origin = [(BORDER_PX - offset) * SUPERSAMPLING_FACTOR for offset in (left, top)]
    image = Image.new("L", image_size)
    ImageDraw.Draw(image).text(origin, character, fill=255, font=font, anchor="ls")
    is_inside = np.asarray(image) > 127

    is_blank = not is_inside.any()
    return b"".join(
        [
            encode_field(1, ord(character)),
            b"" if is_blank else encode_field(2, compute_distance_field(is_inside)),
            encode_field(3, 0 if is_blank else width),
            encode_field(4, 0 if is_blank else height),
            encode_field(5, encode_zigzag(left)),
            encode_field(6, encode_zigzag(-top - BASELINE_PX)),
            encode_field(7, round(font.getlength(character) / SUPERSAMPLING_FACTOR)),
        ]
    )


def write_range(range_name: str, glyphs: list[bytes]) -> None:
    font_stack = encode_field(1, FONT_STACK.encode()) + encode_field(2, range_name.encode())
    font_stack += b"".join(encode_field(3, glyph) for glyph in glyphs)
    (GLYPH_DIRECTORY / f"{range_name}.pbf").write_bytes(encode_field(1, font_stack))


def generate_ranges() -> None:
    font = ImageFont.truetype(
        FONT_PATH, FONT_SIZE_PX * SUPERSAMPLING_FACTOR, layout_engine=ImageFont.Layout.BASIC
    )
    missing_glyph_mask = bytes(font.getmask(UNMAPPED_CHARACTER))
    for start in RANGE_STARTS:
        glyphs = [
            encode_glyph(font, character)
            for character in map(chr, range(start, start + RANGE_SIZE))
            if character >= " " and bytes(font.getmask(character)) != missing_glyph_mask
        ]
        write_range(f"{start}-{start + RANGE_SIZE - 1}", glyphs)
    write_range("empty", [])
    shutil.copyfile(FONT_DIRECTORY / "LICENSE_FONT", GLYPH_DIRECTORY / "OFL.txt")


if __name__ == "__main__":
    generate_ranges()
