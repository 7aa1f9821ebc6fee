export interface HoldTiming {
  elapsedMs: number;
  longestHoldMs: number;
}

interface HoldTimer {
  /** SQLite, the disk and the WebView work off the JS thread, so here they only end a hold. */
  nativeCall<Answer>(answer: Answer): Promise<Answer>;
  stop(): HoldTiming;
}

/** Times a piece of work, and the longest stretch of it without a native call. */
export function startHoldTimer(): HoldTimer {
  const startMs = performance.now();
  let heldSinceMs = startMs;
  let longestHoldMs = 0;

  function endHold(): void {
    longestHoldMs = Math.max(longestHoldMs, performance.now() - heldSinceMs);
    heldSinceMs = performance.now();
  }

  return {
    async nativeCall(answer) {
      endHold();
      return answer;
    },
    stop() {
      endHold();
      return { elapsedMs: performance.now() - startMs, longestHoldMs };
    },
  };
}
