import type {TextStore} from '../../services/storage/textStore';
import {open, seal, type Kept} from './kept';

/** The stored side of one slice. */
export class Shelf {
  /** What is there could be neither read nor set aside, so it is never written over. */
  locked = false;
  private onDisk: unknown;
  private latest: unknown;
  private queue: Promise<unknown> = Promise.resolve();

  constructor(
    private name: string,
    private kept: Kept,
    private store: TextStore,
  ) {}

  /** The stored value, or undefined when the slice has to start afresh. */
  async load() {
    try {
      const text = await this.store.read(this.name);
      if (text === null) {
        return undefined;
      }
      const opened = open(this.kept, text);
      if (opened.outcome === 'whole') {
        return opened.value;
      }
      if (opened.outcome === 'newer') {
        this.lock();
      } else if (!this.kept.refetchable) {
        await this.store.write(`${this.name}.damaged.${Date.now()}`, text);
      }
    } catch {
      this.lock();
    }
    return undefined;
  }

  /** Takes over what another tab wrote, which this one would otherwise write over. */
  adopt(text: string) {
    const opened = open(this.kept, text);
    if (opened.outcome === 'newer') {
      this.lock();
    }
    if (opened.outcome !== 'whole' || !this.saved) {
      return undefined;
    }
    this.startFrom(opened.value);
    return opened.value;
  }

  startFrom(value: unknown) {
    this.onDisk = this.latest = value;
  }

  /** Says whether the value is a new one. */
  offer(value: unknown) {
    const changed = value !== this.latest;
    this.latest = value;
    return changed;
  }

  get saved() {
    return this.onDisk === this.latest;
  }

  /** Writes take turns, and each takes the newest value, so a burst of changes costs two at most. */
  save() {
    const turn = this.queue.then(async () => {
      const value = this.latest;
      if (this.saved) {
        return;
      }
      if (this.locked) {
        throw new Error(`The stored ${this.name} could not be opened`);
      }
      await this.store.write(this.name, seal(this.kept, value));
      this.onDisk = value;
    });
    this.queue = turn.catch(() => {});
    return turn;
  }

  private lock() {
    this.locked = !this.kept.refetchable;
  }
}
