import gc

# At the default of 700, the objects of running requests reach the oldest generation, and set off
# a full collection every few seconds. With 2,000 open sockets, each one pauses for 0.3 s.
YOUNG_GENERATION_THRESHOLD = 20_000


def configure_garbage_collector() -> None:
    """Call this after start-up, whose objects it keeps out of every later collection."""
    gc.collect()
    gc.freeze()
    gc.set_threshold(YOUNG_GENERATION_THRESHOLD)
