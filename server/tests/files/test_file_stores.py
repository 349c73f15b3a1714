from unittest.mock import patch

import boto3
import pytest
from moto import mock_aws

from firnline.files.settings import FileSettings
from firnline.files.store import create_file_store


@pytest.fixture(params=["directory", "s3"])
def file_store(request, tmp_path, monkeypatch):
    if request.param == "directory":
        yield create_file_store(FileSettings(directory=tmp_path))
        return
    monkeypatch.setenv("AWS_DEFAULT_REGION", "us-east-1")
    monkeypatch.setenv("AWS_EC2_METADATA_DISABLED", "true")
    with mock_aws():
        boto3.client("s3").create_bucket(Bucket="tracks")
        yield create_file_store(FileSettings(s3_bucket="tracks"))


def test_read_returns_the_last_written_content(file_store):
    file_store.write_file("a/track", b"first")
    file_store.write_file("a/track", b"second")

    assert file_store.read_file("a/track") == b"second"


def test_delete_directory_removes_nested_files(file_store):
    file_store.write_file("a/b/track", b"content")

    file_store.delete_directory("a")

    with pytest.raises(FileNotFoundError):
        file_store.read_file("a/b/track")


def test_delete_directory_keeps_a_sibling_with_the_same_prefix(file_store):
    file_store.write_file("ab/track", b"content")

    file_store.delete_directory("a")

    assert file_store.read_file("ab/track") == b"content"


def test_failed_write_leaves_only_the_previous_file(tmp_path):
    file_store = create_file_store(FileSettings(directory=tmp_path))
    file_store.write_file("track", b"first")

    with patch("os.fsync", side_effect=OSError("No space")), pytest.raises(OSError, match="space"):
        file_store.write_file("track", b"second")

    assert [path.read_bytes() for path in tmp_path.iterdir()] == [b"first"]


def test_missing_configuration_names_the_variables():
    with pytest.raises(ValueError, match="FILES_DIRECTORY and FILES_S3_BUCKET"):
        create_file_store(FileSettings())
