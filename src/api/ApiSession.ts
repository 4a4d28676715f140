/** The token that requests carry. */
export class ApiSession {
  token: string | null = null;
  private readonly rejectionListeners = new Set<() => void>();

  /** Reports that the server refused the current token. Returns the unsubscriber. */
  subscribeToRejection(listener: () => void): () => void {
    this.rejectionListeners.add(listener);
    return () => this.rejectionListeners.delete(listener);
  }

  /** A late refusal of an earlier token says nothing about the current one, and is ignored. */
  reportRejection(token: string): void {
    if (token === this.token) this.rejectionListeners.forEach((listener) => listener());
  }
}
