import unicodedata

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from hansap.addresses.geocoder import geocode_address
from hansap.addresses.table import load_address_table


def assert_same_location(address, canonical_address):
    expected = geocode_address(canonical_address)
    assert expected is not None
    assert geocode_address(address) == expected


@pytest.mark.parametrize(
    ("address", "lat", "lng"),
    [
        ("서울특별시 중구 세종대로 110", 37.566, 126.978),
        ("부산광역시 해운대구 APEC로 55", 35.169, 129.136),
        ("인천광역시 서구 청라동", 37.533, 126.640),
        ("전라남도 나주시 빛가람동", 35.020, 126.790),
    ],
)
def test_location_is_near_the_real_site(address, lat, lng):
    location = geocode_address(address)

    assert (location.lat, location.lng) == pytest.approx((lat, lng), abs=0.015)


@pytest.mark.parametrize(
    ("address", "area_name", "district_name"),
    [
        ("경기도 용인시 처인구 포곡읍 전대리 310", "용인시 처인구 포곡읍", "용인시 처인구"),
        ("경기도 화성시 남양읍 남양리 2000", "화성시 남양읍", "화성시"),
        ("서울특별시 강남구 역삼동 737", "서울 강남구 역삼동", "서울 강남구"),
        ("세종특별자치시 조치원읍 신흥리 123", "세종 조치원읍", "세종"),
        ("경상북도 군위군 군위읍 동부리", "대구 군위군 군위읍", "대구 군위군"),
    ],
)
def test_location_has_short_display_names(address, area_name, district_name):
    location = geocode_address(address)

    assert (location.area_name, location.district_name) == (area_name, district_name)


def test_full_address_of_every_area_resolves():
    addresses = [f"{area.region_address} {area.name}" for area in load_address_table().areas]

    assert [address for address in addresses if geocode_address(address) is None] == []


@pytest.mark.parametrize(
    ("address", "area_name"),
    [
        ("서울 강남구 테헤란로 152", "서울 강남구 역삼동"),
        ("서울 강남구 테헤란로 521", "서울 강남구 삼성동"),
        ("서울 강남대로 396", "서울 강남구 역삼동"),
        ("서울 강남대로 399", "서울 서초구 서초동"),
    ],
)
def test_building_number_selects_the_area_on_a_road(address, area_name):
    assert geocode_address(address).area_name == area_name


def test_unknown_building_number_takes_the_nearest_range():
    assert_same_location("서울 강남구 테헤란로 9999", "서울 강남구 테헤란로 629")


def test_unknown_building_number_does_not_select_among_cities():
    assert geocode_address("중앙로 99999") is None


def test_unknown_numbered_branch_takes_its_junction_on_the_parent_road():
    assert_same_location("안산시 석호로352번길 7", "안산시 석호로 352")


def test_road_within_one_area_needs_no_building_number():
    assert_same_location("서울 강남구 테헤란로4길", "서울 강남구 역삼동")


@pytest.mark.parametrize(
    "address", ["평택시 고덕동 아직없는길 12", "평택시 아직없는길 12 (고덕동)"]
)
def test_unknown_road_resolves_by_the_area_beside_it(address):
    assert_same_location(address, "평택시 고덕동")


def test_road_disambiguates_an_area_name():
    assert_same_location("신사동 압구정로 120", "서울 강남구 신사동")


def test_lot_number_selects_the_legal_area_over_an_administrative_dong():
    assert_same_location("서울 삼성동 159", "서울 강남구 삼성동")


@pytest.mark.parametrize(
    ("address", "canonical_address"),
    [
        ("충북 음성 금왕읍 무극리", "충청북도 음성군 금왕읍 무극리"),
        ("음성 금왕 무극리", "충청북도 음성군 금왕읍 무극리"),
        ("무극리 산12-3", "충청북도 음성군 금왕읍 무극리"),
        ("미암면 두억리 312-2", "전라남도 영암군 미암면 두억리"),
        ("분당 정자동", "경기도 성남시 분당구 정자동"),
        ("부산시 진구 부전동", "부산광역시 부산진구 부전동"),
    ],
)
def test_regions_may_be_abbreviated_or_omitted(address, canonical_address):
    assert_same_location(address, canonical_address)


@pytest.mark.parametrize(
    ("address", "canonical_address"),
    [
        ("공주시 이인면용성리 562-5", "공주시 이인면 용성리"),
        ("서울강남구테헤란로152", "서울 강남구 테헤란로 152"),
        ("부산금정구서동116", "부산 금정구 서동"),
        ("함양군 백전면 평정리산75", "함양군 백전면 평정리"),
        ("양평군 양수로 118번길 10", "양평군 양수로118번길 10"),
        ("  서울   중구\t을지로 3가\n", "서울 중구 을지로3가"),
    ],
)
def test_spaces_may_be_missing_or_extra(address, canonical_address):
    assert_same_location(address, canonical_address)


@pytest.mark.parametrize(
    "address",
    [
        unicodedata.normalize("NFD", "부산 해운대구 APEC로 55"),
        "부산\u3000해운대구 ＡＰＥＣ로 ５５",
        "부산 해운\u200b대구 apec로 55",
    ],
)
def test_unicode_variants_are_equivalent(address):
    assert_same_location(address, "부산 해운대구 APEC로 55")


@pytest.mark.parametrize("prefix", ["06236 ", "(06236) ", "(우)06236 ", "135-984 ", "대한민국 "])
def test_postal_prefix_is_ignored(prefix):
    assert_same_location(f"{prefix}서울 강남구 테헤란로 152", "서울 강남구 테헤란로 152")


@pytest.mark.parametrize(
    ("address", "canonical_address"),
    [
        ("석호로 350(본오동)", "안산시 상록구 본오동"),
        ("평택시 고덕동 2348번지 일원", "평택시 고덕동"),
        ("테헤란로 152, 101동 202호 (정문 앞)", "서울 강남구 역삼동"),
    ],
)
def test_trailing_details_are_ignored(address, canonical_address):
    assert_same_location(address, canonical_address)


@pytest.mark.parametrize(
    ("address", "canonical_address"),
    [
        ("제주시 아라2동", "제주시 아라이동"),
        ("도련1동", "제주시 도련일동"),
        ("중계2·3동", "서울 노원구 중계동"),
        ("중계2ㆍ3동", "서울 노원구 중계동"),
        ("성수1가동", "서울 성동구 성수동1가"),
        ("종로구 창신제1동", "서울 종로구 창신동"),
        ("금왕읍 무극3리", "금왕읍 무극리"),
    ],
)
def test_administrative_name_resolves_to_its_legal_area(address, canonical_address):
    assert_same_location(address, canonical_address)


def test_administrative_dong_over_several_legal_areas_keeps_its_name():
    assert geocode_address("화성시 동탄1동").area_name == "화성시 동탄1동"


@pytest.mark.parametrize(
    ("address", "canonical_address"),
    [
        ("강원특별자치도 원주시 무실동", "강원도 원주시 무실동"),
        ("전북특별자치도 전주시 완산구 효자동1가", "전라북도 전주시 완산구 효자동1가"),
        ("전남광주통합특별시 광산구 진곡동", "광주광역시 광산구 진곡동"),
        ("전남광주통합특별시 광양시 황길동", "전라남도 광양시 황길동"),
        ("대구광역시 군위군 군위읍 동부리", "경상북도 군위군 군위읍 동부리"),
        ("부천시 원미구 중동", "부천시 중동"),
        ("화성시 동탄구 반송동", "화성시 반송동"),
        ("인천 검단구 금곡동", "인천 서구 금곡동"),
        ("화성시 동탄면 영천리", "화성시 영천동"),
        ("청원군 오창읍 양청리", "청주시 청원구 오창읍 양청리"),
        ("상주시 사벌면 금흔리", "상주시 사벌국면 금흔리"),
        ("음성군 대소읍 오산리", "음성군 대소면 오산리"),
    ],
)
def test_old_and_new_names_are_equivalent(address, canonical_address):
    assert_same_location(address, canonical_address)


def test_district_newer_than_the_table_is_skipped():
    assert_same_location("김해시 신설구 삼계동", "김해시 삼계동")


@pytest.mark.parametrize(
    ("address", "area_name"),
    [
        ("경기 광주시 송정동", "광주시 송정동"),
        ("광주 광산구 송정동", "광주 광산구 송정동"),
        ("세종동", "세종 세종동"),
        ("금정구 서동", "부산 금정구 서동"),
        ("김해시 안동", "김해시 안동"),
    ],
)
def test_name_that_resembles_a_region_resolves(address, area_name):
    assert geocode_address(address).area_name == area_name


@pytest.mark.parametrize(
    "address",
    ["서울", "경기 광주시", "용인시 처인구", "음성군 금왕읍", "금왕읍 123", "안동", "안동 풍천면"],
)
def test_address_coarser_than_an_area_is_rejected(address):
    assert geocode_address(address) is None


@pytest.mark.parametrize(
    "address",
    [
        "부산 강남구 역삼동",
        "서울 해운대구 우동",
        "서울 서초구 역삼동",
        "음성군 맹동면 무극리",
        "부산 테헤란로 152",
        "서울 강남구 역삼동 APEC로 55",
    ],
)
def test_contradictory_address_is_rejected(address):
    assert geocode_address(address) is None


@pytest.mark.parametrize(
    "address", ["중앙동", "고덕동 2348번지 일원", "중앙로 10", "광주 송정동", "서울 남부순환로"]
)
def test_address_that_matches_distant_areas_is_rejected(address):
    assert geocode_address(address) is None


@pytest.mark.parametrize(
    "address",
    [
        "",
        "123-4",
        "서울 강남구 없는동 1",
        "서울 강남구 테헤란로999길 1",
        "춘천시 신동아아파트",
        "1600 Amphitheatre Parkway",
    ],
)
def test_unknown_address_is_rejected(address):
    assert geocode_address(address) is None


@settings(deadline=None)
@given(st.text(st.characters(), max_size=180))
def test_arbitrary_details_do_not_change_the_location(details):
    assert_same_location(f"금왕읍 무극리 12번지 {details}", "금왕읍 무극리")
