import os
from datetime import UTC, datetime

from sqlalchemy import update

from tereno.attachments.jobs import remove_orphaned_files
from tereno.core.jobs import run_job
from tereno.models.attachments import AttachmentRow
from tests.support.files import import_document, import_file, list_stored_files, upload_file


def backdate_files(settings, database):
    database.execute(update(AttachmentRow).values(created_at=datetime(2000, 1, 1, tzinfo=UTC)))
    for directory in settings.storage_directory.iterdir():
        os.utime(directory, (0, 0))


def create_file(settings, directory_name):
    path = settings.storage_directory / directory_name / "photo.jpg"
    path.parent.mkdir()
    path.touch()
    return path


def test_old_file_without_a_row_is_deleted(settings, database):
    create_file(settings, "0" * 32)
    backdate_files(settings, database)

    run_job(remove_orphaned_files, settings)

    assert list(settings.storage_directory.iterdir()) == []


def test_file_of_a_running_upload_is_kept(settings):
    path = create_file(settings, "0" * 32)

    run_job(remove_orphaned_files, settings)

    assert path.exists()


def test_directory_that_the_server_did_not_create_is_kept(settings, database):
    path = create_file(settings, "lost+found")
    backdate_files(settings, database)

    run_job(remove_orphaned_files, settings)

    assert path.exists()


def test_files_of_records_and_documents_are_kept(jana, main_system, settings, database):
    upload_file(jana, fileName="Žádost č1.jpg")
    main_system.put_items("folders", {"id": "f1", "name": "Contracts"})
    import_document(main_system)
    backdate_files(settings, database)

    run_job(remove_orphaned_files, settings)

    assert len(list_stored_files(settings)) == 2


def test_old_upload_that_no_document_uses_is_deleted(main_system, settings, database):
    assert import_file(main_system, parentType="document", parentId="d1").status_code == 200
    backdate_files(settings, database)

    run_job(remove_orphaned_files, settings)

    assert list_stored_files(settings) == []
