export interface NetworkState {
  isConnected: boolean;
  isCellular: boolean;
}

export interface NetworkService {
  /** Reads the current state, not a cached one, so that it is valid in a background task. */
  getState(): Promise<NetworkState>;
  /** Returns the function that removes the listener. */
  addListener(listener: (state: NetworkState) => void): () => void;
}
