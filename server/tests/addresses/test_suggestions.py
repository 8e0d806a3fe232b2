import unicodedata

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from hansap.addresses.geocoder import geocode_address
from hansap.addresses.suggestions import MAX_SUGGESTION_COUNT, suggest_addresses

YEOKSAM = "서울특별시 강남구 역삼동"
TEHERAN_ROAD = "서울특별시 강남구 테헤란로"


@pytest.mark.parametrize(
    "query", ["역삼", "역삼동", "강남 역", "서울강남구역삼", unicodedata.normalize("NFD", "역삼")]
)
def test_area_is_completed_to_its_full_address(query):
    assert suggest_addresses(query)[0] == YEOKSAM


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ("역ㅅ", YEOKSAM),
        ("역사", YEOKSAM),
        ("역삼ㄷ", YEOKSAM),
        ("섳", "서울특별시 서초구 서초동"),
        ("용인 갉", "경기도 용인시 기흥구 갈곡로"),
        ("강서구 호", "서울특별시 강서구 화곡동"),
    ],
)
def test_unfinished_syllable_is_completed(query, expected):
    assert expected in suggest_addresses(query)


@pytest.mark.parametrize("query", ["포곡읍", "용인 포곡", "용인시 처인구 포"])
def test_region_lists_its_areas(query):
    assert "경기도 용인시 처인구 포곡읍 전대리" in suggest_addresses(query)


def test_area_precedes_a_region_with_the_same_stem():
    assert suggest_addresses("평택 고덕")[0] == "경기도 평택시 고덕동"


def test_typed_region_limits_the_suggestions():
    districts = {address.split()[1] for address in suggest_addresses("경기 평택시 ㅅ")}

    assert districts == {"평택시"}


def test_ambiguous_area_lists_each_match():
    assert set(suggest_addresses("고덕동 2348번지 일원")) == {
        "서울특별시 강동구 고덕동 2348",
        "경기도 평택시 고덕동 2348",
    }


def test_former_name_suggests_the_current_address():
    assert suggest_addresses("강원도 영월군 중동면 녹전리")[0] == (
        "강원특별자치도 영월군 산솔면 녹전리"
    )


@pytest.mark.parametrize("query", ["테헤", "서울 강남구 테헤란", "강남구 역삼동 테헤"])
def test_road_is_completed(query):
    assert suggest_addresses(query)[0] == TEHERAN_ROAD


def test_unfinished_branch_road_precedes_its_parent_road():
    assert suggest_addresses("양수로 118번")[0] == "경기도 양평군 양서면 양수로118번길"


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ("테헤란로 152", f"{TEHERAN_ROAD} 152"),
        ("테헤란로152-1 3층", f"{TEHERAN_ROAD} 152-1"),
        ("테헤란 152", f"{TEHERAN_ROAD} 152"),
        ("역삼 737", f"{YEOKSAM} 737"),
        ("무극리 산 12-3", "충청북도 음성군 금왕읍 무극리 산12-3"),
    ],
)
def test_typed_number_is_kept(query, expected):
    assert suggest_addresses(query)[0] == expected


@pytest.mark.parametrize("query", ["ㅅ", "신", "경기", "동탄", "화산리 12", "중앙로 10"])
def test_suggested_areas_and_numbered_roads_geocode(query):
    suggestions = suggest_addresses(query)

    assert suggestions
    assert [address for address in suggestions if geocode_address(address) is None] == []


def test_common_prefix_fills_the_limit_without_duplicates():
    suggestions = suggest_addresses("중")

    assert len(suggestions) == len(set(suggestions)) == MAX_SUGGESTION_COUNT


@pytest.mark.parametrize("query", ["", "  ", "?!", "부산 역삼동", "없는주소"])
def test_query_without_a_match_has_no_suggestions(query):
    assert suggest_addresses(query) == []


@settings(deadline=None)
@given(st.text(st.characters(), max_size=200))
def test_arbitrary_text_stays_within_the_limit(query):
    assert len(suggest_addresses(query)) <= MAX_SUGGESTION_COUNT
