from array import array
from collections.abc import Iterable, Sequence
from itertools import accumulate
from typing import overload

SEPARATOR = "\n"


class PackedNames(Sequence[str]):
    """A read-only list of names in one string, at a fifth of the memory of a list of strings."""

    def __init__(self, names: Iterable[str]) -> None:
        lines = [name + SEPARATOR for name in names]
        self._text = "".join(lines)
        self._offsets = array("I", accumulate(map(len, lines), initial=0))

    def __len__(self) -> int:
        return len(self._offsets) - 1

    @overload
    def __getitem__(self, index: int) -> str: ...

    @overload
    def __getitem__(self, index: slice) -> list[str]: ...

    def __getitem__(self, index: int | slice) -> str | list[str]:
        if isinstance(index, slice):
            start, stop, step = index.indices(len(self))
            if step != 1:
                raise ValueError(f"slice step must be 1, got {step}")
            return self._text[self._offsets[start] : self._offsets[stop]].splitlines()
        position = range(len(self))[index]
        return self._text[self._offsets[position] : self._offsets[position + 1] - len(SEPARATOR)]
