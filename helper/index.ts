import "./src/device/random";
import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import { createElement } from "react";
import { App } from "./App";
import { phone } from "./src/device/phone";

void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { device: phone }));
