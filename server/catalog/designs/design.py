"""The catalog metadata of a design, attached to its drawing function."""

from collections.abc import Callable
from dataclasses import dataclass
from enum import StrEnum

from catalog.designs.chart import Chart
from catalog.designs.drawing.canvas import Canvas

AUTHOR = "Crosslet"

DrawFunction = Callable[[Canvas], None]


class Collection(StrEnum):
    ANIMALS = "Birds and animals"
    FLOWERS = "Flowers"
    FOLK = "Folk"
    SEASONS = "Seasons"
    LANDSCAPES = "Landscapes"
    SAMPLERS = "Samplers and borders"


@dataclass(frozen=True)
class Design:
    title: str
    collection: Collection
    canvas_size: tuple[int, int]
    tags: tuple[str, ...]
    description: str
    draw: DrawFunction

    @property
    def slug(self) -> str:
        """The stable identifier: `draw_winter_robin` gives "winter-robin"."""
        return self.draw.__name__.removeprefix("draw_").replace("_", "-")

    def build_chart(self) -> Chart:
        canvas = Canvas(*self.canvas_size)
        self.draw(canvas)
        return canvas.build_chart()


def define_design(
    title: str, collection: Collection, canvas_size: tuple[int, int], tags: str, description: str
) -> Callable[[DrawFunction], Design]:
    """Turn the decorated function into a `Design`. `tags` is separated by whitespace."""
    return lambda draw: Design(
        title, collection, canvas_size, tuple(tags.split()), description, draw
    )
