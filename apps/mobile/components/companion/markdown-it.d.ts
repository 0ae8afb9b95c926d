// react-native-markdown-display re-exports this parser, which ships no types.
declare module "markdown-it" {
  export default class MarkdownIt {
    constructor(presetName: "zero");
    enable(ruleNames: string[]): this;
  }
}
