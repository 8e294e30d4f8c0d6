from datetime import date, datetime, timedelta


def get_week_start(time: datetime) -> date:
    """Return the Monday of the week that contains `time`, which is in UTC."""
    return time.date() - timedelta(days=time.weekday())
