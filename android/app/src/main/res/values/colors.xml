<resources>
    <color name="primary">#2463EB</color>
    <color name="accent">#2463EB</color>
    <color name="background">#F4F6FA</color>
</resources>
