import pytest

from mizania.messaging.segments import count_segments


@pytest.mark.parametrize(("length", "expected"), [(160, 1), (161, 2), (306, 2), (307, 3)])
def test_gsm_text_has_160_characters_alone_and_153_when_concatenated(length, expected):
    assert count_segments("a" * length) == expected


@pytest.mark.parametrize(("length", "expected"), [(70, 1), (71, 2), (134, 2), (135, 3)])
def test_one_non_gsm_character_shortens_segments_to_70_and_67(length, expected):
    assert count_segments("ũ".ljust(length, "a")) == expected


def test_gsm_extension_character_counts_twice():
    assert count_segments("€".ljust(160, "a")) == 2


def test_emoji_counts_as_two_characters():
    assert count_segments("🙂".ljust(70, "a")) == 2
