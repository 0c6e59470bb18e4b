import type { ClientFrame } from "@desktally/core/pairing/frames";
import { createGuest, type Guest, type GuestState } from "@desktally/core/pairing/guest";
import type { Invitation } from "@desktally/core/pairing/invitation";
import { openLink, relayAddress, type LinkEnding } from "@desktally/core/pairing/link";
import type { Seats } from "@desktally/core/seats";

const REPEAT_MS = 1500;

/** A typed code, or everything that the QR code holds. */
export type CodeOrInvitation = Pick<Invitation, "code"> & Partial<Invitation>;

interface Options {
  apiUrl: string;
  deviceId: string;
  deviceName: string;
  invitation: CodeOrInvitation;
  onReady(sessionId: string, expiresAt: number): void;
  onChange(state: GuestState): void;
  onDrop(): void;
  onEnd(reason: LinkEnding): void;
}

/** Runs the helper's side of a session over the relay. */
export function joinOverRelay({
  apiUrl,
  deviceId,
  deviceName,
  invitation,
  onReady,
  onChange,
  onDrop,
  onEnd,
}: Options) {
  let hello: ClientFrame = {
    type: "enter",
    deviceId,
    code: invitation.code,
    sessionId: invitation.sessionId,
  };
  let guest: Guest | undefined;

  const link = openLink({
    url: relayAddress(apiUrl),
    hello: () => hello,
    onReady({ sessionId, resumeToken = "" }, expiresAt) {
      hello = { type: "resume", sessionId, resumeToken };
      guest ??= createGuest({
        sessionId,
        deviceName,
        teacherKey: invitation.teacherKey,
        send: (data) => link.send({ type: "data", data }),
        onChange,
      });
      onReady(sessionId, expiresAt);
      guest.repeat({ afterBreak: true });
    },
    onTeacherBack: () => guest?.repeat({ afterBreak: true }),
    onData: (data) => guest?.receive(data),
    onDrop,
    onEnd,
  });
  const repeating = setInterval(() => guest?.repeat(), REPEAT_MS);

  return {
    submit: (seats: Seats) => guest?.submit(seats),
    leave() {
      guest?.leave();
      clearInterval(repeating);
      link.close();
    },
  };
}
