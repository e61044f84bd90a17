from sqlalchemy import text

RECORD_COUNT = 2000
BATCH_SIZE = 500
SELECT_SAMPLED_TEXT = text(
    "SELECT (histogram_bounds::text::text[])[50] FROM pg_stats"
    " WHERE tablename = 'records' AND attname = 'search_text'"
)
EXPLAIN_SEARCH = text("EXPLAIN (FORMAT JSON) SELECT FROM records WHERE search_text LIKE :pattern")


def test_unique_text_in_the_histogram_is_estimated_as_rare(main_system, database):
    main_system.put_agenda()
    items = [
        {"id": f"r{index}", "agendaId": "orders", "title": "Pump"} for index in range(RECORD_COUNT)
    ]
    for offset in range(0, RECORD_COUNT, BATCH_SIZE):
        main_system.put_items("records", *items[offset : offset + BATCH_SIZE])
    database.execute(text("ANALYZE records"))
    sampled_text = database.execute(SELECT_SAMPLED_TEXT).scalar_one()

    [explanation] = database.scalar(EXPLAIN_SEARCH, {"pattern": f"%{sampled_text}%"})

    assert explanation["Plan"]["Plan Rows"] <= RECORD_COUNT / 1000
