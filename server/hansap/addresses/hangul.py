"""Prefix search over sorted names, for a query whose last syllable is still being typed."""

import unicodedata
from bisect import bisect_left
from collections.abc import Sequence
from typing import NamedTuple

# Unicode orders the syllables by initial consonant, then vowel, then final consonant.
_FIRST_SYLLABLE, _LAST_SYLLABLE = "가", "힣"
_INITIALS = "ㄱㄲㄴㄷㄸㄹㅁㅂㅃㅅㅆㅇㅈㅉㅊㅋㅌㅍㅎ"
_VOWELS = "ㅏㅐㅑㅒㅓㅔㅕㅖㅗㅘㅙㅚㅛㅜㅝㅞㅟㅠㅡㅢㅣ"
# As keystrokes, so a cluster is two letters. Index 0 is a syllable without a final.
_FINALS = (
    *("", "ㄱ", "ㄲ", "ㄱㅅ", "ㄴ", "ㄴㅈ", "ㄴㅎ", "ㄷ", "ㄹ", "ㄹㄱ", "ㄹㅁ", "ㄹㅂ", "ㄹㅅ"),
    *("ㄹㅌ", "ㄹㅍ", "ㄹㅎ", "ㅁ", "ㅂ", "ㅂㅅ", "ㅅ", "ㅆ", "ㅇ", "ㅈ", "ㅊ", "ㅋ", "ㅌ", "ㅍ"),
    "ㅎ",
)
# The last of the compound vowels that begin with each vowel.
_LAST_COMPOUND_VOWELS = {"ㅗ": "ㅚ", "ㅜ": "ㅟ", "ㅡ": "ㅢ"}
# NFKC turns a lone consonant into its conjoining form.
_CONJOINING_INITIALS = {unicodedata.normalize("NFKC", initial): initial for initial in _INITIALS}
_SYLLABLES_PER_INITIAL = len(_VOWELS) * len(_FINALS)


class NameInterval(NamedTuple):
    """The strings from `start`, inclusive, to `stop`, exclusive."""

    start: str
    stop: str

    def select_names(self, sorted_names: Sequence[str]) -> Sequence[str]:
        start_index = bisect_left(sorted_names, self.start)
        return sorted_names[start_index : bisect_left(sorted_names, self.stop, start_index)]


def expand_prefix(prefix: str) -> list[NameInterval]:
    """Return disjoint intervals of the names that `prefix` can become, the literal one first.

    On the way to 역삼동, a keyboard shows 역ㅅ, 역사, 역삼, 역삼ㄷ and 역삼도. On the way to
    서초, it shows 섳: the next initial appears as a final until its vowel is typed.
    """
    head, last = prefix[:-1], prefix[-1]
    if last in _CONJOINING_INITIALS:
        return [_expand_initial(head, _CONJOINING_INITIALS[last])]
    code_point = ord(last)
    literal = _build_interval(head, code_point, code_point + 1)
    if not _FIRST_SYLLABLE <= last <= _LAST_SYLLABLE:
        return [literal]

    offset = code_point - ord(_FIRST_SYLLABLE)
    vowel_index, final_index = divmod(offset % _SYLLABLES_PER_INITIAL, len(_FINALS))
    if final := _FINALS[final_index]:
        open_syllable = code_point - final_index
        shortened = chr(open_syllable + _FINALS.index(final[:-1]))
        clusters = [
            _build_interval(head, open_syllable + index, open_syllable + index + 1)
            for index, cluster in enumerate(_FINALS)
            if cluster[:-1] == final
        ]
        return [literal, _expand_initial(head + shortened, final[-1]), *clusters]

    vowel = _VOWELS[vowel_index]
    vowel_count = _VOWELS.index(_LAST_COMPOUND_VOWELS.get(vowel, vowel)) - vowel_index + 1
    return [literal, _build_interval(head, code_point + 1, code_point + vowel_count * len(_FINALS))]


def _expand_initial(head: str, initial: str) -> NameInterval:
    start = ord(_FIRST_SYLLABLE) + _INITIALS.index(initial) * _SYLLABLES_PER_INITIAL
    return _build_interval(head, start, start + _SYLLABLES_PER_INITIAL)


def _build_interval(head: str, start_code_point: int, stop_code_point: int) -> NameInterval:
    return NameInterval(head + chr(start_code_point), head + chr(stop_code_point))
