from itertools import groupby

import segno
from reportlab.platypus import Flowable

# Every mask gives a valid code. Scoring all eight would triple the encoding time.
MASK_PATTERN = 2


class QrCode(Flowable):
    """A vector QR code. The surrounding layout supplies its quiet zone."""

    def __init__(self, content: str, *, size: float) -> None:
        super().__init__()
        self.width = self.height = size
        self.matrix = segno.make_qr(content, error="M", mask=MASK_PATTERN).matrix

    def draw(self) -> None:
        module_count = len(self.matrix)
        module_size = self.width / module_count
        self.canv.translate(0, self.height)
        self.canv.scale(module_size, -module_size)
        path = self.canv.beginPath()
        for row_index, row in enumerate(self.matrix):
            column_index = 0
            for is_dark, modules in groupby(row):
                run_length = len(list(modules))
                if is_dark:
                    path.rect(column_index, row_index, run_length, 1)
                column_index += run_length
        self.canv.setFillGray(0)
        self.canv.drawPath(path, stroke=0, fill=1)
