/** The failure switches and counters that the file store and the key-value store share. */
export class Disk {
  /** While true, writes reject. Deletions still succeed. */
  isFull = false;
  /** While false, reads reject. */
  isReadable = true;
  /** Simulates a killed process: after this many more writes and deletions, all further ones reject. */
  remainingChangeCount = Infinity;
  writeCount = 0;
  writtenByteCount = 0;

  assertReadable(target: string): void {
    if (!this.isReadable) throw new Error(`EIO: cannot read target=${target}`);
  }

  beginWrite(target: string, byteCount: number): void {
    if (this.isFull) throw new Error(`ENOSPC: no space left to write target=${target}`);
    this.beginChange(target);
    this.writeCount++;
    this.writtenByteCount += byteCount;
  }

  beginChange(target: string): void {
    if (this.remainingChangeCount <= 0)
      throw new Error(`The process was killed before changing target=${target}`);
    this.remainingChangeCount--;
  }
}
