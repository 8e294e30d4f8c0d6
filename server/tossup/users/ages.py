from datetime import date


def calculate_age(birth_date: date, today: date) -> int:
    """Return completed years. A 29 February birthday falls on 1 March in other years."""
    is_before_birthday = (today.month, today.day) < (birth_date.month, birth_date.day)
    return today.year - birth_date.year - is_before_birthday
