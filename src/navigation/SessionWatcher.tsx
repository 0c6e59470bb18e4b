import { isolate } from "@desktally/core/phrases";
import { StayAwake } from "@desktally/ui/layout/StayAwake";
import { useCovers } from "@desktally/ui/overlays/useCovers";
import { useOverlays } from "@desktally/ui/overlays/useOverlays";
import { StackActions, type NavigationContainerRef } from "@react-navigation/native";
import { useEffect } from "react";
import { useHelperSession, useServices } from "../hooks/useServices";
import { isLive } from "../state/session";
import type { Routes } from "../types/routes";
import { UNSTORED_COUNT } from "../wording/session";

/** Review must not slide under a thumb that is marking or typing. */
const BUSY_SCREENS = ["Check", "ClassEditor", "StillOwed"];
/** These show how the session stands, so a toast would only repeat them. */
const SESSION_SCREENS = ["HelperSession", "Classes"];

/** Keeps the screen on during a session, tells of it on other screens, and opens Review when the count arrives. */
export function SessionWatcher({ navigation }: { navigation: NavigationContainerRef<Routes> }) {
  const {
    session: { store },
    pairing,
  } = useServices();
  const { isAnyOpen, toast } = useOverlays();
  const { coverScreen } = useCovers();
  const session = useHelperSession();

  useEffect(() => {
    const screen = () => navigation.getCurrentRoute()?.name ?? "";

    function mention(text: string) {
      if (!SESSION_SCREENS.includes(screen())) toast(text);
    }

    function openReview() {
      if (BUSY_SCREENS.includes(screen()) || isAnyOpen())
        return toast("The helper’s count is ready to review");
      coverScreen();
      if (screen() === "HelperSession") navigation.dispatch(StackActions.replace("Review"));
      else navigation.navigate("Review");
    }

    const stopWatchingSession = store.subscribe(({ session: now }, { session: before }) => {
      if (now?.submission && !before?.submission) openReview();
      if (now?.endedUnnoticed && !before?.endedUnnoticed) mention("The helper session has ended");
    });
    const stopWatchingLink = pairing?.store.subscribe((now, before) => {
      const asking = now.requests.find(
        ({ id }) => !before.requests.some((known) => known.id === id),
      );
      if (asking) mention(`${isolate(asking.deviceName)} asks to join the helper session`);
      if (now.hasUnstoredCount && !before.hasUnstoredCount) mention(UNSTORED_COUNT);
    });
    return () => {
      stopWatchingSession();
      stopWatchingLink?.();
    };
  }, [store, pairing, navigation, isAnyOpen, toast, coverScreen]);

  return session && isLive(session) ? <StayAwake /> : null;
}
