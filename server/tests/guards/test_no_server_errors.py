"""No request gives a 500. For a longer run, raise API_FUZZ_EXAMPLES or change API_FUZZ_SEED."""

import os
from dataclasses import replace

import pytest
import schemathesis
from hypothesis import HealthCheck, given, seed, strategies
from hypothesis import settings as hypothesis_settings
from schemathesis import GenerationMode

from tests.guards.operations import (
    EXAMPLES,
    INTEGRATION_EXAMPLES,
    OPENAPI,
    Example,
    send_example,
)
from tests.support.snapshot import create_snapshot

SCHEMA = schemathesis.openapi.from_dict(OPENAPI)
OPERATIONS_WITH_INPUT = [name for name, example in EXAMPLES.items() if example != Example()]
# Values that schema-based generation rarely or never produces.
EXTREME_VALUES = [
    None,
    True,
    "",
    "\x00",
    "\ud800",
    "ž" * 5000,
    "0001-01-01T00:00:00+23:59",
    -1,
    2**63,
    10**400,
    float("nan"),
    [[]],
    {"\ud800": "\x00"},
]


@pytest.fixture
def send_isolated(operation_id, jana, main_system, engine):
    """Sends an example and undoes its writes, so that the next one does not stop at a conflict."""
    client = main_system.client if operation_id in INTEGRATION_EXAMPLES else jana
    with create_snapshot(engine) as restore_snapshot:

        def send_and_restore(example):
            response = send_example(client, operation_id, example)
            # Other refusals can write: a failed login counts towards the throttle.
            if response.request.method != "GET" and response.status_code != 422:
                restore_snapshot()
            return response

        yield send_and_restore


def generate_mutations(value):
    """Yield copies of `value` in which one node is an extreme value."""
    yield from EXTREME_VALUES
    yield from generate_member_mutations(value)


def generate_member_mutations(value):
    if isinstance(value, dict):
        for key, member in value.items():
            yield from (value | {key: mutation} for mutation in generate_mutations(member))
    elif isinstance(value, list):
        yield from ([mutation, *value[1:]] for mutation in generate_mutations(value[0]))


def mix_values(random, valid, generated):
    """Keep parts of the valid value, so that generated input also reaches existing rows."""
    if isinstance(valid, dict) and isinstance(generated, dict):
        return generated | {
            key: mix_values(random, member, generated.get(key)) for key, member in valid.items()
        }
    if isinstance(valid, list) and isinstance(generated, list):
        return [mix_values(random, valid[0], member) for member in generated]
    return valid if random.random() < 0.7 else generated


@pytest.mark.parametrize("operation_id", ["act_on_task", "create_asset_transfer"])
def test_accepted_write_does_not_block_the_next_request(send_isolated, operation_id):
    example = EXAMPLES[operation_id]
    send_isolated(replace(example, body=example.body | {"id": "earlier"})).raise_for_status()

    assert send_isolated(example).status_code == 200


@pytest.mark.parametrize("operation_id", OPERATIONS_WITH_INPUT)
def test_extreme_value_in_any_input_gives_no_server_error(send_isolated, operation_id):
    example = EXAMPLES[operation_id]
    mutations = [
        *(replace(example, path_id=value) for value in EXTREME_VALUES if example.path_id),
        *(replace(example, query=query) for query in generate_member_mutations(example.query)),
        *(replace(example, body=body) for body in generate_mutations(example.body) if example.body),
    ]

    for mutation in mutations:
        assert send_isolated(mutation).status_code < 500, mutation


@pytest.mark.parametrize("operation_id", OPERATIONS_WITH_INPUT)
@pytest.mark.parametrize("mode", GenerationMode, ids=lambda mode: mode.value)
@seed(int(os.environ.get("API_FUZZ_SEED", "1")))
@hypothesis_settings(
    max_examples=int(os.environ.get("API_FUZZ_EXAMPLES", "20")),
    database=None,
    deadline=None,
    suppress_health_check=list(HealthCheck),
)
@given(data=strategies.data(), random=strategies.randoms(use_true_random=True))
def test_generated_request_gives_no_server_error(send_isolated, operation_id, mode, data, random):
    valid = EXAMPLES[operation_id]
    operation = SCHEMA.find_operation_by_id(operation_id)
    case = data.draw(operation.as_strategy(mode))
    generated = {
        "path_id": case.path_parameters.get("id", ""),
        "query": case.query,
        "body": case.body if valid.body else None,
    }
    mixed = {name: mix_values(random, getattr(valid, name), generated[name]) for name in generated}

    for fields in (generated, mixed):
        assert send_isolated(replace(valid, **fields)).status_code < 500
