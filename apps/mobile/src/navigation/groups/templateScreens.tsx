import { ApplyProtocolScreen } from "../../screens/protocols/ApplyProtocolScreen";
import { ProtocolEditorScreen } from "../../screens/protocols/ProtocolEditorScreen";
import { ProtocolsScreen } from "../../screens/protocols/ProtocolsScreen";
import { TemplateEditorScreen } from "../../screens/templates/TemplateEditorScreen";
import { TemplatesScreen } from "../../screens/templates/TemplatesScreen";
import { Stack } from "../stack";

export const templateScreens = (
  <Stack.Group>
    <Stack.Screen name="Templates" component={TemplatesScreen} />
    <Stack.Screen name="TemplateEditor" component={TemplateEditorScreen} />
    <Stack.Screen name="Protocols" component={ProtocolsScreen} />
    <Stack.Screen name="ProtocolEditor" component={ProtocolEditorScreen} />
    <Stack.Screen name="ApplyProtocol" component={ApplyProtocolScreen} />
  </Stack.Group>
);
