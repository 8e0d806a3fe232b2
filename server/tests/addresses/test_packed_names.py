import pytest

from hansap.addresses.packed_names import PackedNames

NAMES = ["가로", "나길", "다로1번길"]


def test_iteration_gives_every_name():
    assert list(PackedNames(NAMES)) == NAMES


@pytest.mark.parametrize("index", [0, -1, slice(1, 3), slice(2, 1), slice(None, 9)])
def test_indexing_matches_a_list(index):
    assert PackedNames(NAMES)[index] == NAMES[index]


def test_slice_with_a_step_is_refused():
    with pytest.raises(ValueError, match="step"):
        PackedNames(NAMES)[::2]
