import {
  getOperationName,
  isOperationNode,
  type SyntaxNode,
  type TemplateNode,
} from '../syntaxTree';
import { isTemplateNode, listChildren, listNodes } from '../treeQueries';

interface TemplateParts {
  /** Equal for two templates that differ only in their operands and `constantSubtrees`. */
  readonly signature: string;
  /** The largest subtrees of the body that read no bound variable. */
  readonly constantSubtrees: readonly SyntaxNode[];
}

function findVariableNodes(body: SyntaxNode): Set<SyntaxNode> {
  const nodes = new Set<SyntaxNode>();
  for (const node of listNodes(body).reverse()) {
    const hasVariableChild = listChildren(node).some((child) => nodes.has(child));
    if (node.type === 'boundVariable' || hasVariableChild) nodes.add(node);
  }
  return nodes;
}

function getNodeLabel(node: SyntaxNode): string {
  if (isOperationNode(node)) return getOperationName(node);
  const name = isTemplateNode(node) ? node.name : node.type;
  return 'symbolId' in node ? `${name}:${node.symbolId}` : name;
}

/** Separates the parts of the body that can be computed in decimals from those that are sampled. */
export function splitTemplate(template: TemplateNode): TemplateParts {
  const variableNodes = findVariableNodes(template.body);
  const nodes = [template.body];
  for (let index = 0; index < nodes.length; index++) {
    if (variableNodes.has(nodes[index])) nodes.push(...listChildren(nodes[index]));
  }
  const labels = nodes.map((node) => (variableNodes.has(node) ? getNodeLabel(node) : 'constant'));
  return {
    signature: [getNodeLabel(template), ...labels].join(' '),
    constantSubtrees: nodes.filter((node) => !variableNodes.has(node)),
  };
}
