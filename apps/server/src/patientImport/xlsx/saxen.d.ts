/** The part of saxen's documented API that is used. The package has no types. */
declare module "saxen" {
  export class Parser {
    on(
      event: "openTag",
      listener: (name: string, getAttributes: () => Record<string, string>) => void,
    ): this;
    on(event: "closeTag" | "text" | "cdata", listener: (value: string) => void): this;
    /** Throws on malformed XML, as `end` does. */
    write(xml: string): this;
    end(): void;
  }
}
