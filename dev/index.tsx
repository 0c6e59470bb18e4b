import { registerRootComponent } from "expo";
import { App } from "../App";
import { teacherBrowser } from "./browser/teacher";

registerRootComponent(() => <App device={teacherBrowser} />);
