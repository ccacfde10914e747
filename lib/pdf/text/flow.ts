import type { Size } from '@/lib/imaging/geometry';
import { HEADER_MARGIN, MARGIN } from '@/lib/pdf/build/pageLayout';
import { Sheet } from '@/lib/pdf/build/sheet';
import type { Writer } from '@/lib/pdf/build/writer';

/** One column that runs down page after page. */
export class Flow {
  readonly room: Size;
  sheet: Sheet;
  private readonly top: number;
  private y: number;

  constructor(
    private readonly writer: Writer,
    page: Size,
    private readonly drawHeader: ((sheet: Sheet) => void) | null,
  ) {
    this.y = this.top = drawHeader ? HEADER_MARGIN : MARGIN;
    this.room = { width: page.width - 2 * MARGIN, height: page.height - MARGIN - this.top };
    this.sheet = this.startSheet(page);
  }

  /** Turns the page unless this much is left on it. */
  need(height: number): void {
    if (this.y + height <= this.top + this.room.height || this.y === this.top) return;
    this.endPage();
    this.sheet = this.startSheet(this.sheet.size);
    this.y = this.top;
  }

  /** Takes a strip of the page, or of the next, and returns its top. */
  take(height: number): number {
    this.need(height);
    this.y += height;
    return this.y - height;
  }

  /** A gap, left out at the top of a page. */
  skip(height: number): void {
    if (this.y > this.top) this.y += height;
  }

  /** A hairline under what came last, kept on its page. */
  rule(width: number, gap: number): void {
    this.sheet.drawRule(MARGIN, Math.min(this.y + gap, this.top + this.room.height), width);
    this.y += 2 * gap;
  }

  endPage(): void {
    this.writer.addPage(this.sheet);
  }

  private startSheet(size: Size): Sheet {
    const sheet = new Sheet(size);
    this.drawHeader?.(sheet);
    return sheet;
  }
}
