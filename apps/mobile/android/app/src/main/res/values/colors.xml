<resources>
    <color name="backdrop">#13110e</color>
    <color name="accent">#8fadff</color>
</resources>
