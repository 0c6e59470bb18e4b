/** Runs in the page, and counts in `unanswered` its calls to SQLite's worker and to the server, and its `commits`. */
export function countUnanswered() {
  window.unanswered = 0;
  window.commits = 0;
  const answered = () => window.unanswered--;

  window.Worker = class extends Worker {
    constructor(...args) {
      super(...args);
      this.addEventListener("message", answered);
    }
    postMessage(...args) {
      window.unanswered++;
      if (args[0].data?.source === "COMMIT") window.commits++;
      super.postMessage(...args);
    }
  };

  window.XMLHttpRequest = class extends XMLHttpRequest {
    send(body) {
      window.unanswered++;
      this.addEventListener("loadend", answered);
      super.send(body);
    }
  };
}

/** Runs in the page, and holds back its next call to SQLite's worker until `release()`. */
export function holdStorage() {
  const { postMessage } = Worker.prototype;
  Worker.prototype.postMessage = function (message) {
    Worker.prototype.postMessage = postMessage;
    window.release = () => this.postMessage(message);
  };
}
