import { registerRootComponent } from "expo";
import { App as TeacherApp } from "../App";
import { App as HelperApp } from "../helper/App";
import { helperBrowser } from "./browser/helper";
import { teacherBrowser } from "./browser/teacher";

const isHelper = location.pathname.startsWith("/helper");
if (isHelper) document.title = "DeskTally Helper";

registerRootComponent(() =>
  isHelper ? <HelperApp device={helperBrowser} /> : <TeacherApp device={teacherBrowser} />,
);
