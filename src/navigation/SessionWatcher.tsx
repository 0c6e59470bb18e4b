import { useCovers } from "@desktally/ui/overlays/useCovers";
import { useOverlays } from "@desktally/ui/overlays/useOverlays";
import { StackActions, type NavigationContainerRef } from "@react-navigation/native";
import { useEffect } from "react";
import { StayAwake } from "@desktally/ui/layout/StayAwake";
import { useHelperSession, useServices } from "../hooks/useServices";
import { isLive } from "../state/session";
import type { Routes } from "../types/routes";

/** Keeps the screen on during a session, and opens Review when the count arrives. */
export function SessionWatcher({ navigation }: { navigation: NavigationContainerRef<Routes> }) {
  const { store } = useServices().session;
  const overlays = useOverlays();
  const { coverScreen } = useCovers();
  const session = useHelperSession();

  useEffect(
    () =>
      store.subscribe((now, before) => {
        if (!now.session?.submission || before.session?.submission) return;
        const screen = navigation.getCurrentRoute()?.name;
        // Review must not slide under a thumb that is marking or typing.
        const busy = screen === "Check" || screen === "ClassEditor" || overlays.isAnyOpen();
        if (busy) return overlays.toast("The helper’s count is ready to review");
        coverScreen();
        if (screen === "HelperSession") navigation.dispatch(StackActions.replace("Review"));
        else navigation.navigate("Review");
      }),
    [store, navigation, overlays, coverScreen],
  );

  return session && isLive(session) ? <StayAwake /> : null;
}
