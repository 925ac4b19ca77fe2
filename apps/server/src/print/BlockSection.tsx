import { joinParts } from "@rubrica/clinical/common";
import {
  SIGNATURE_VIEW_BOX,
  type BlockOfType,
  type PrintoutBlock,
} from "@rubrica/clinical/printouts";
import type { VNode } from "preact";
import { isShortBlock } from "./pagination";

function ItemList({ ordered, items }: BlockOfType<"list">): VNode {
  const List = ordered ? "ol" : "ul";
  return (
    <List>
      {items.map(({ text, aside, details }) => (
        <li class={details && "detailed"}>
          <div class="item-heading">
            <p>{text}</p>
            {aside && <p class="item-aside">{aside}</p>}
          </div>
          {details?.map((detail) => (
            <p>{detail}</p>
          ))}
        </li>
      ))}
    </List>
  );
}

function Table({ columns, rows, footer }: BlockOfType<"table">): VNode {
  function renderCells(cells: string[]): VNode[] {
    return columns.map(({ align }, index) => <td class={`align-${align}`}>{cells[index]}</td>);
  }

  return (
    <table>
      {/* The content security policy forbids style attributes. */}
      <colgroup>
        {columns.map(({ widthPercent }) => (
          <col width={`${widthPercent}%`} />
        ))}
      </colgroup>
      <thead>
        <tr>
          {columns.map(({ label, align }) => (
            <th scope="col" class={`align-${align}`}>
              {label}
            </th>
          ))}
        </tr>
      </thead>
      <tbody>
        {rows.map((cells) => (
          <tr>{renderCells(cells)}</tr>
        ))}
        {/* A tfoot would repeat the total on every page. */}
        {footer && <tr class="table-total">{renderCells(footer)}</tr>}
      </tbody>
    </table>
  );
}

function Signatures({ signers }: BlockOfType<"signatures">): VNode {
  return (
    <div class="signers">
      {signers.map(({ name, role, path }) => (
        <div class="signer">
          <div class="signature-space">
            {path && (
              <svg
                aria-hidden
                viewBox={`0 0 ${SIGNATURE_VIEW_BOX.width} ${SIGNATURE_VIEW_BOX.height}`}
              >
                <path
                  d={path}
                  fill="none"
                  stroke="currentColor"
                  stroke-width="4"
                  stroke-linecap="round"
                  stroke-linejoin="round"
                />
              </svg>
            )}
          </div>
          <p>
            <strong>{name}</strong>
          </p>
          <p class="secondary">{role}</p>
        </div>
      ))}
    </div>
  );
}

function renderBlockContent(block: PrintoutBlock): VNode | VNode[] {
  switch (block.type) {
    case "text":
      return <p>{block.text}</p>;
    case "fields":
      return (
        <dl>
          {block.fields.map(({ label, value }) => (
            <div class="field">
              <dt>{label}</dt>
              <dd>{value}</dd>
            </div>
          ))}
        </dl>
      );
    case "list":
      return <ItemList {...block} />;
    case "table":
      return <Table {...block} />;
    case "ruledLines":
      return Array.from({ length: block.lineCount }, () => <div class="ruled-line" />);
    case "signatures":
      return <Signatures {...block} />;
  }
}

type Props = { block: PrintoutBlock };

export function BlockSection({ block }: Props): VNode {
  const isBoxed = "boxed" in block && block.boxed;
  const classNames = ["block", isBoxed && "boxed", isShortBlock(block) && "keep-together"];
  return (
    <section class={joinParts(classNames, " ")}>
      {block.title && <h2>{block.title}</h2>}
      {renderBlockContent(block)}
    </section>
  );
}
