import { Button } from "../controls/Button";
import { Empty } from "./Empty";

interface Props {
  title: string;
  line: string;
  action?: string;
  onRetry: () => void;
}

export function Failure({ title, line, action = "Try again", onRetry }: Props) {
  return (
    <>
      <Empty icon="alert-circle-outline" title={title} line={line} />
      <Button label={action} onPress={onRetry} />
    </>
  );
}
