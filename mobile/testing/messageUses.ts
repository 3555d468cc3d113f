import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import ts from 'typescript';

const SOURCE = join(__dirname, '../src');

/** A call of `t()` or `new Refusal()` whose key and value names can be read from the source. */
interface MessageCall {
  place: string;
  key: string;
  values: string[];
}

function keysIn(node: ts.Expression): string[] {
  if (ts.isParenthesizedExpression(node)) return keysIn(node.expression);
  if (ts.isConditionalExpression(node)) return [...keysIn(node.whenTrue), ...keysIn(node.whenFalse)];
  return ts.isStringLiteralLike(node) ? [node.text] : [];
}

function valueNamesIn(node: ts.Expression | undefined): string[] | null {
  if (!node) return [];
  if (!ts.isObjectLiteralExpression(node) || node.properties.some(ts.isSpreadAssignment)) return null;
  return node.properties.map((property) => property.name?.getText() ?? '');
}

/** Every string written out in the app's source, and every message call. */
export function messageUses() {
  const strings = new Set<string>();
  const calls: MessageCall[] = [];

  // The app's config holds the texts that the phone's system draws.
  for (const file of [...readdirSync(SOURCE, { recursive: true, encoding: 'utf8' }), '../app.config.js']) {
    if (!/\.(tsx?|js)$/.test(file) || file.includes('.test.')) continue;
    const source = ts.createSourceFile(
      file,
      readFileSync(join(SOURCE, file), 'utf8'),
      ts.ScriptTarget.Latest,
      true,
    );
    const visit = (node: ts.Node) => {
      if (ts.isStringLiteralLike(node)) strings.add(node.text);
      if (
        (ts.isCallExpression(node) || ts.isNewExpression(node)) &&
        /(^|\.)t$|^Refusal$/.test(node.expression.getText())
      ) {
        const [key, values] = [node.arguments?.[0], valueNamesIn(node.arguments?.[1])];
        const place = `${file}:${source.getLineAndCharacterOfPosition(node.getStart()).line + 1}`;
        if (key && values) calls.push(...keysIn(key).map((key) => ({ place, key, values })));
      }
      ts.forEachChild(node, visit);
    };
    visit(source);
  }
  return { strings, calls };
}
