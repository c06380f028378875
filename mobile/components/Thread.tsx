const Thread = (_props: { kind: 'lead' | 'partnership', id: string }): null => null

export default Thread
